// Passing notices and questions. NoticeHost and DialogHost draw them.
import { createContext, useContext, useState } from 'react';
import { createStore } from '../utils/store';

const NoticeContext = createContext(null);

function createNotices() {
  const notice = createStore(null);
  const dialog = createStore(null);

  /** Resolves to the value of the chosen one of `choices`, or to null if dismissed. */
  function ask(question) {
    dialog.get()?.answer(null);
    return new Promise((resolve) => {
      const answer = (value) => {
        dialog.set(null);
        resolve(value);
      };
      dialog.set({ ...question, answer });
    });
  }

  return {
    notice,
    dialog,
    ask,
    confirm: ({ action, kind = 'primary', ...question }) =>
      ask({ ...question, choices: [{ label: action, value: true, kind }] }),
    notify: (title, { detail, onPress } = {}) => notice.set({ title, detail, onPress }),
  };
}

export function NoticeProvider({ children }) {
  const [notices] = useState(createNotices);
  return <NoticeContext value={notices}>{children}</NoticeContext>;
}

export const useNotices = () => useContext(NoticeContext);
