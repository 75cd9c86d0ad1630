// A rejected change: what it was, why it was refused, and what the user can do about it.
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Column, IconBadge, Notice, Row, Text} from '~components';
import {getFieldLabel} from '~components/records/describeRecord';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {useDependentCount} from '~hooks/useOutbox';
import useRejections from '~hooks/useRejections';
import {spacing} from '~theme';
import EntryTitle from './EntryTitle';
import RemedyButtons from './RemedyButtons';
import useEntryDescription from './useEntryDescription';
import ValueComparison from './ValueComparison';

function explainError(error, {t, i18n, format}) {
  const key = `sync.reasons.${error.code}`;
  if (i18n.exists(key)) {
    return t(key);
  }
  const [path] = Object.keys(error.fields ?? {});
  // Most field messages are worded to appear beside their field, and do not name it.
  return path && error.fields[path].code !== 'unknownReference'
    ? `${getFieldLabel(path.split('.')[0], t)}: ${format.error(error)}`
    : format.error(error);
}

/** Returns {fieldNames, current, local} for a change that competes with a saved record. */
function getComparison({change}, remedy, books) {
  if (remedy?.kind === 'chooseVersion') {
    return remedy;
  }
  const current = books.get(change.type, change.id);
  return change.action === 'update' && current
    ? {fieldNames: Object.keys(change.fields), current, local: change}
    : {fieldNames: []};
}

const RejectionCard = ({entry}) => {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {icon, describeValue, ...texts} = useEntryDescription(entry);
  const dependentCount = useDependentCount(entry);
  const remedy = useRejections().findRemedy(entry);
  const {fieldNames, current, local} = getComparison(entry, remedy, books);

  return (
    <Card testID="rejected-change" style={styles.card}>
      <Row gap="md">
        <IconBadge icon={icon} />
        <Column fill>
          <EntryTitle {...texts} />
        </Column>
      </Row>
      <Notice
        tone="warning"
        message={explainError(entry.error, {t, i18n, format})}
      />
      {fieldNames.map(name => (
        <ValueComparison
          key={name}
          fieldName={name}
          localText={describeValue(name, {...current, ...local.fields})}
          remoteText={describeValue(name, current)}
        />
      ))}
      {dependentCount > 0 && (
        <Text variant="caption" color="muted">
          {t('sync.dependentCount', {count: dependentCount})}
        </Text>
      )}
      <RemedyButtons
        entry={entry}
        remedy={remedy}
        hasDependents={dependentCount > 0}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {marginBottom: spacing.md}});

export default RejectionCard;
