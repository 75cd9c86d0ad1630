import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, FormError, IconButton, Row} from '~components';
import {FormContext} from '~components/forms/formContext';
import {sizes, spacing} from '~theme';
import ProposalHeading from './ProposalHeading';

/** The frame and the actions of a proposal. `form` comes from useProposalForm. */
const ProposalCard = ({form, children}) => {
  const {t} = useTranslation();
  return (
    <FormContext value={form}>
      <Card
        ref={form.registry.contentRef}
        collapsable={false}
        gap="sm"
        testID="proposal">
        <ProposalHeading
          tone="info"
          label={t(`assistant.proposals.${form.type}`)}
          date={form.values.date}
        />
        {children}
        <FormError form={form} />
        <Row style={styles.actions}>
          <IconButton
            icon={Trash}
            kind="secondary"
            label={t('assistant.discard')}
            disabled={form.isSubmitting}
            style={styles.discard}
            onPress={form.discardProposal}
          />
          <Button
            flex={1}
            kind="secondary"
            label={t('common.edit')}
            disabled={form.isSubmitting}
            onPress={form.openFullForm}
          />
          <Button
            flex={1}
            icon={Check}
            label={t('assistant.confirm')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </Row>
      </Card>
    </FormContext>
  );
};

const styles = StyleSheet.create({
  actions: {marginTop: spacing.xs},
  discard: {height: sizes.button},
});

export default ProposalCard;
