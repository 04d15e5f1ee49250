import { inputSurface, webFont } from '../../theme';

const style = { ...inputSurface, fontFamily: webFont, boxSizing: 'border-box', width: '100%' };

export default function WallClockInput({ label, value, onChange }) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9998-12-31T23:59"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
