import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';
import * as anatomy from './anatomy';
import { createSmoothPath } from './smoothPath';

const DAY_COLORS = {
  air: '#eef5fa',
  soundingAir: '#a9dfb8',
  skin: '#f4dcc8',
  outline: '#b0806a',
  softTissue: '#efb9ad',
  tongue: '#e58e8b',
  tongueOutline: '#b25a5b',
  bone: '#fbf3e2',
  tooth: '#ffffff',
};
const NIGHT_COLORS = {
  air: '#1c2238',
  soundingAir: '#2c7a52',
  skin: '#66514f',
  outline: '#b99a8c',
  softTissue: '#96625f',
  tongue: '#ac6266',
  tongueOutline: '#e0a09e',
  bone: '#a5957f',
  tooth: '#e6e1d6',
};
const OUTLINE_WIDTH = 1.4;
const SIDE_TOOTH = { height: 30, rx: 6 };

function Shape({ points, ...pathProps }) {
  return <Path d={createSmoothPath(points)} {...pathProps} />;
}

function Shapes({ pointLists, ...pathProps }) {
  return pointLists.map((points) => <Shape key={points} points={points} {...pathProps} />);
}

/** The props name a pose from anatomy.js. `airSpace`, if given, is shown filled with sound. */
export const MouthIllustration = memo(function MouthIllustration({
  tongue,
  lips,
  softPalate,
  airSpace,
}) {
  const colors = useTheme().isDark ? NIGHT_COLORS : DAY_COLORS;
  const skin = { fill: colors.skin, stroke: colors.outline };
  const softTissue = { fill: colors.softTissue, stroke: colors.outline };
  return (
    <G strokeWidth={OUTLINE_WIDTH} strokeLinejoin="round">
      {Object.entries(anatomy.AIR_SPACES).map(([name, points]) => (
        <Shape
          key={name}
          points={points}
          fill={name === airSpace ? colors.soundingAir : colors.air}
        />
      ))}
      <G opacity={tongue === 'side' ? 1 : 0.45} fill={colors.tooth} stroke={colors.outline}>
        {anatomy.SIDE_TEETH.map(([x, y, width]) => (
          <Rect key={x} x={x} y={y} width={width} {...SIDE_TOOTH} />
        ))}
      </G>
      <Shape points={anatomy.SKULL} {...skin} />
      <Shapes pointLists={anatomy.NASAL_FOLDS} fill={colors.softTissue} opacity={0.7} />
      <Shape points={anatomy.getUpperJaw(softPalate)} fill={colors.skin} />
      <Shape points={anatomy.getSoftPalate(softPalate)} fill={colors.softTissue} />
      <Shape points={anatomy.UPPER_LIP} fill={colors.tongue} />
      <Shape points={anatomy.getUpperJaw(softPalate)} fill="none" stroke={colors.outline} />
      <Shape points={anatomy.getLowerJaw(lips)} fill={colors.skin} />
      <Shape points={anatomy.getLowerLip(lips)} fill={colors.tongue} />
      <Shape points={anatomy.getLowerJaw(lips)} fill="none" stroke={colors.outline} />
      <Shape points={anatomy.VOCAL_FOLDS} fill={colors.bone} stroke={colors.outline} />
      <Shapes pointLists={[anatomy.LARYNX_WALL, anatomy.EPIGLOTTIS]} {...softTissue} />
      <Shape
        points={anatomy.getTongue(tongue)}
        fill={colors.tongue}
        stroke={colors.tongueOutline}
      />
      <Shapes pointLists={anatomy.BONES} fill={colors.bone} />
      <Shapes pointLists={anatomy.INCISORS} fill={colors.tooth} stroke={colors.outline} />
    </G>
  );
});
