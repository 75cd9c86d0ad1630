import {useTranslation} from 'react-i18next';
import {Button, Column, Row} from '~components';
import useRejections from '~hooks/useRejections';

/** Returns [{label, onPress}], the recommended action first. */
function listRemedyActions({entry, remedy, rejections, t}) {
  const openForm = () => rejections.openForm(entry, remedy);
  const createAction = (labelKey, onPress) => ({label: t(labelKey), onPress});
  switch (remedy?.kind) {
    case 'resend':
      return [createAction('sync.resend', () => rejections.retryEntry(entry))];
    case 'chooseVersion':
      return [
        createAction('common.keepMine', () =>
          rejections.resolveConflict(entry, remedy.local),
        ),
        createAction('sync.keepRemote', () =>
          rejections.resolveConflict(entry, remedy.remote),
        ),
      ];
    case 'archive':
      return [
        createAction('sync.archiveInstead', () =>
          rejections.archiveRecord(entry),
        ),
      ];
    case 'createCopy':
      return [createAction('sync.addAgain', openForm)];
    case 'create':
    case 'update':
      return [
        remedy.existingVehicle &&
          createAction('sync.useExistingVehicle', () =>
            rejections.mergeDuplicate(entry, remedy.existingVehicle),
          ),
        createAction('sync.fix', openForm),
      ].filter(Boolean);
    default:
      return [];
  }
}

// Sending again is the remedy itself, or cannot succeed because the record is deleted.
const KINDS_WITHOUT_RETRY = ['resend', 'createCopy'];

const RemedyButtons = ({entry, remedy, hasDependents}) => {
  const {t} = useTranslation();
  const rejections = useRejections();
  const discardMessage = [
    t(entry.lostVersion ? 'sync.discardLostMessage' : 'sync.discardMessage'),
    ...(hasDependents ? [t('sync.discardDependentsMessage')] : []),
  ].join(' ');
  // Discarding a conflict would also drop its non-conflicting fields, which the card does not show.
  const isConflict = remedy?.kind === 'chooseVersion';

  return (
    <Column gap="sm">
      {listRemedyActions({entry, remedy, rejections, t}).map(
        ({label, onPress}, index) => (
          <Button
            key={label}
            compact
            kind={index === 0 ? 'primary' : 'outline'}
            label={label}
            onPress={onPress}
          />
        ),
      )}
      {!isConflict && (
        <Row>
          {!KINDS_WITHOUT_RETRY.includes(remedy?.kind) && (
            <Button
              compact
              flex={1}
              kind="secondary"
              label={t('sync.retry')}
              onPress={() => rejections.retryEntry(entry)}
            />
          )}
          <Button
            compact
            flex={1}
            kind="secondary"
            label={t('sync.discard')}
            onPress={() => rejections.discardEntry(entry, discardMessage)}
          />
        </Row>
      )}
    </Column>
  );
};

export default RemedyButtons;
