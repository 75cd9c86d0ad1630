import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {Icon} from '~components';
import {assistantGradient, radii, shadows} from '~theme';

const DEFAULT_DIAMETER = 58;
const ICON_RATIO = 0.45;

/** An icon on the assistant's gradient. */
const GradientCircle = ({icon, diameter = DEFAULT_DIAMETER}) => {
  const gradientId = useId();
  const radius = diameter / 2;
  return (
    <View style={[styles.circle, {width: diameter, height: diameter}]}>
      <Svg width={diameter} height={diameter}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.2" x2="1" y2="0.8">
            {assistantGradient.map((color, index) => (
              <Stop
                key={color}
                offset={index / (assistantGradient.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Circle
          cx={radius}
          cy={radius}
          r={radius}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
        <Icon
          icon={icon}
          color="onHeader"
          size={Math.round(diameter * ICON_RATIO)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.round,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  iconLayer: {alignItems: 'center', justifyContent: 'center'},
});

export default GradientCircle;
