import AudioLines from 'lucide-react-native/icons/audio-lines';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, ScrollBody, Text} from '~components';
import {spacing} from '~theme';
import ExamplePills from './ExamplePills';
import GradientCircle from './GradientCircle';

const Welcome = ({onSelectExample}) => {
  const {t} = useTranslation();
  return (
    <ScrollBody contentStyle={styles.content}>
      <Column align="center" gap="sm">
        <GradientCircle icon={AudioLines} diameter={64} />
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {t('assistant.welcomeTitle')}
        </Text>
        <Text color="muted" align="center">
          {t('assistant.welcomeMessage')}
        </Text>
      </Column>
      <ExamplePills onSelect={onSelectExample} />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.xl},
});

export default Welcome;
