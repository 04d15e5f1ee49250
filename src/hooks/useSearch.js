import { useEffect, useState } from 'react';
import { useProfile } from '../context/ProfileContext';
import { LIMITS, readOptionalText } from '../utils/fields';
import { readPhone } from '../utils/phone';

const TYPING_PAUSE_MS = 200;

/** A search box's text, and the list filter that it makes once typing pauses. */
export function useSearch() {
  const { business } = useProfile();
  const [text, setText] = useState('');
  const [term, setTerm] = useState(null);
  const { value, error } = readOptionalText(text, 'search', LIMITS.search);

  useEffect(() => {
    if (error) return undefined;
    const timer = setTimeout(() => setTerm(value), value ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [value, error]);

  const filter = term ? { search: term, phone: readPhone(term, business.country).value } : {};
  return { text, setText, error, filter };
}
