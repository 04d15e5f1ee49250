import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { inputSurface } from '../../theme';
import { WALL_CLOCK } from '../../utils/time';
import AppText from '../AppText';
import Icon from '../Icon';
import { Row } from '../Layout';
import Touchable from '../Touchable';

/** Takes a date and time with no zone. The picker only ever sees it as the phone's local time. */
export default function WallClockInput({ label, value, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const date = parseISO(value);
  const shown = format(date, 'EEE d MMM yyyy, HH:mm');

  function confirm(picked) {
    setOpen(false);
    onChange(format(picked, WALL_CLOCK));
  }
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        style={styles.box}
        onPress={() => setOpen(true)}
      >
        <Row>
          <AppText fill>{shown}</AppText>
          <Icon name="calendar" />
        </Row>
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode="datetime"
        is24Hour
        date={date}
        onConfirm={confirm}
        onCancel={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ box: inputSurface });
