import {Row} from './Stack';
import Text from './Text';

const SectionHeading = ({
  title,
  caption,
  variant = 'section',
  children,
  style,
}) => (
  <Row wrap justify="space-between" style={style}>
    <Text variant={variant} role="heading" aria-level={2}>
      {title}
    </Text>
    {caption && (
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    )}
    {children}
  </Row>
);

export default SectionHeading;
