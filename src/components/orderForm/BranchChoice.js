import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useNotices } from '../../context/NoticeContext';
import { useProfile } from '../../context/ProfileContext';
import { rowsToOptions } from '../../utils/labels';
import { Hint } from '../AppText';
import Icon from '../Icon';
import { Row } from '../Layout';
import Touchable from '../Touchable';

export default function BranchChoice({ form }) {
  const { ask } = useNotices();
  const { activeBranches, branchName } = useProfile();
  const [branchId, attempt] = useWatch({ control: form.control, name: ['branch_id', 'attempt'] });
  // An order that exists, or may exist, already has a number from its branch.
  const canChange = activeBranches.length > 1 && !attempt.orderId && !attempt.mayBeSaved;

  async function choose() {
    const chosen = await ask({ title: 'Which branch?', choices: rowsToOptions(activeBranches) });
    if (chosen) form.change('branch_id', chosen);
  }
  return (
    <Touchable
      aria-label={`Branch: ${branchName(branchId)}`}
      disabled={!canChange}
      onPress={choose}
      style={styles.choice}
    >
      <Row gap="xs">
        <Hint color={canChange ? 'primary' : 'muted'} bold numberOfLines={1} style={styles.name}>
          {branchName(branchId)}
        </Hint>
        {canChange && <Icon name="caret-down" color="primary" size={14} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '48%' }, name: { flexShrink: 1 } });
