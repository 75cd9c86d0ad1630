// Poppins has no arrow glyph, so the arrow is an icon.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet} from 'react-native';
import {typography} from '~theme';
import Icon from './Icon';
import {Row} from './Stack';
import Text from './Text';

/** The destination moves to a second line when both names do not fit, unless `isSingleLine`. */
const RouteLabel = ({
  origin,
  destination,
  variant = 'medium',
  color = 'text',
  isSingleLine,
}) => {
  const textProps = {variant, color, numberOfLines: isSingleLine ? 1 : 2};
  return (
    <Row wrap={!isSingleLine} style={styles.route}>
      <Text {...textProps}>{origin}</Text>
      <Row style={styles.route}>
        <Icon
          icon={ArrowRight}
          color={color}
          size={typography[variant].fontSize}
        />
        <Text {...textProps}>{destination}</Text>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({route: {flexShrink: 1, columnGap: 6}});

export default RouteLabel;
