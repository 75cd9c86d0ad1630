import {Text} from '~components';

/** What was done, and to which record. The props come from useEntryDescription. */
const EntryTitle = ({summary, title, subtitle}) => (
  <>
    <Text variant="label" color="muted">
      {summary}
    </Text>
    <Text variant="strong">{title}</Text>
    {subtitle !== '' && (
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    )}
  </>
);

export default EntryTitle;
