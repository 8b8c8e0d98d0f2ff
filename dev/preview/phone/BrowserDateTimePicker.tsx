import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../../services/dateTimePicker';

const modes = {
  date: { label: 'Date', inputFormat: 'yyyy-MM-dd', headingFormat: 'EEE, d MMMM' },
  time: { label: 'Time', inputFormat: 'HH:mm', headingFormat: 'h:mm aaa' },
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximumDate, onConfirm, onCancel } = props;
  const { label, inputFormat, headingFormat } = modes[mode];
  const [text, setText] = useState(format(value, inputFormat));

  // Like the platforms' pickers, this keeps the part of `value` that it does not edit.
  const pickedValue = parse(text || format(value, inputFormat), inputFormat, value);
  if (mode === 'date') {
    pickedValue.setHours(value.getHours(), value.getMinutes());
  }
  const isValid = !Number.isNaN(pickedValue.getTime());

  return (
    <Modal transparent aria-label={`Pick a ${mode}`} onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <form
          className="picker"
          onSubmit={event => {
            event.preventDefault();
            onConfirm(pickedValue);
          }}
        >
          <h2>{format(isValid ? pickedValue : value, headingFormat)}</h2>
          <input
            required
            aria-label={label}
            type={mode}
            value={text}
            max={mode === 'date' && maximumDate ? format(maximumDate, inputFormat) : undefined}
            onChange={event => setText(event.target.value)}
          />
          <footer>
            <button type="button" onClick={onCancel}>
              Cancel
            </button>
            <button type="submit" disabled={!isValid}>
              OK
            </button>
          </footer>
        </form>
      </div>
    </Modal>
  );
}
