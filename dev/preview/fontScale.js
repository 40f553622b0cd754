// Emulates the phone's text size setting, which react-native-web ignores. Scaling is linear, as on
// iOS and before Android 14. `adjustsFontSizeToFit` is not emulated.
import { createContext, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

// A nested Text inherits both props from its parent.
const ScalingPropsContext = createContext({
  allowFontScaling: true,
  maxFontSizeMultiplier: Infinity,
});

function scaleStyle(style, multiplier) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

function scaleComponent(Component, fontScale) {
  const renderUnscaled = Component.render;
  Component.render = function ScaledText(props, ref) {
    const inheritedProps = useContext(ScalingPropsContext);
    const {
      allowFontScaling = inheritedProps.allowFontScaling,
      maxFontSizeMultiplier = inheritedProps.maxFontSizeMultiplier,
    } = props;
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    return (
      <ScalingPropsContext value={{ allowFontScaling, maxFontSizeMultiplier }}>
        {renderUnscaled({ ...props, style: scaleStyle(props.style, multiplier) }, ref)}
      </ScalingPropsContext>
    );
  };
}

export function emulateFontScale(fontScale) {
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
