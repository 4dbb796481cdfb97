import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { brandColors } from '../../styles/palettes';
import { CLOUD_PATH, MOON_PATH, PLANT_PATHS, STAR_PATH } from './paths';

const HILL_PATHS = [
  'M0 128C40 108 80 122 116 130S176 126 200 116V200H0z',
  'M0 160C50 164 90 138 140 142S186 150 200 150V200H0z',
  'M0 168C50 156 110 190 200 176V200H0z',
];

const HEART_PATH = 'M0 18C-26 2-24-18-11-18C-5-18-1-14 0-10C1-14 5-18 11-18C24-18 26 2 0 18z';

function Halo({ centerY, color }) {
  return (
    <G fill={color}>
      <Circle cx={100} cy={centerY} r={76} opacity={0.14} />
      <Circle cx={100} cy={centerY} r={59} opacity={0.24} />
    </G>
  );
}

function Hills({ colors }) {
  return HILL_PATHS.map((path, index) => <Path key={path} d={path} fill={colors[index]} />);
}

function Sunrise({ sunFill }) {
  return (
    <>
      <Halo centerY={108} color={brandColors.sun[0]} />
      <Circle cx={100} cy={108} r={42} fill={sunFill} />
      <Hills colors={brandColors.hills} />
    </>
  );
}

function House({ sunFill }) {
  return (
    <>
      <Halo centerY={112} color={brandColors.nightHills[1]} />
      <G fill={brandColors.nightHills[1]}>
        <Path d={MOON_PATH} transform="translate(122 22) scale(1.7)" />
        <Path d={STAR_PATH} transform="translate(62 46)" />
        <Path d={STAR_PATH} transform="translate(30 92) scale(0.7)" />
        <Path d={STAR_PATH} transform="translate(172 86) scale(0.8)" />
      </G>
      <Hills colors={brandColors.nightHills} />
      <Path
        d="M68 104L100 76L132 104V152a6 6 0 0 1-6 6H74a6 6 0 0 1-6-6z"
        fill={brandColors.white}
      />
      <Path
        d="M61 108L100 74L139 108"
        fill="none"
        stroke={brandColors.nightAccent}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M95.500 125a10 10 0 1 1 9 0L108 143H92z" fill={sunFill} />
    </>
  );
}

function Flower({ sunFill }) {
  return (
    <>
      <Halo centerY={86} color={brandColors.sun[0]} />
      <G fill={brandColors.white}>
        <Path d={CLOUD_PATH} transform="translate(14 78) scale(0.8)" />
        <Path d={CLOUD_PATH} transform="translate(146 62) scale(0.7)" />
      </G>
      <Hills colors={brandColors.hills} />
      <G fill={brandColors.leaf}>
        <Path d="M98 100h4c1 24 1 50 0 76a2 2 0 0 1-4 0c1-26 1-52 0-76z" />
        <Path d="M100 152c-18-1-29-12-30-28 18 1 28 11 30 28zM101 138c2-16 13-25 30-25-1 16-12 25-30 25z" />
        {PLANT_PATHS.map((path) => (
          <Path key={path} d={path} transform="translate(-100 36) scale(0.8)" />
        ))}
      </G>
      <Path d={HEART_PATH} transform="translate(100 78) scale(1.6)" fill={sunFill} />
    </>
  );
}

const SCENES = {
  sunrise: { Subject: Sunrise, skyColors: brandColors.sky },
  house: { Subject: House, skyColors: brandColors.nightSky },
  flower: { Subject: Flower, skyColors: brandColors.daySky },
};

function renderGradient(id, [topColor, bottomColor]) {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={topColor} />
      <Stop offset="1" stopColor={bottomColor} />
    </LinearGradient>
  );
}

/** Fills its parent with a scene in the style of the app icon, which is 'sunrise'. */
export function BrandScene({ name }) {
  const skyId = useId();
  const sunId = useId();
  const { Subject, skyColors } = SCENES[name];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" preserveAspectRatio="xMidYMax slice">
      <Defs>
        {renderGradient(skyId, skyColors)}
        {renderGradient(sunId, brandColors.sun)}
      </Defs>
      <Rect width={200} height={200} fill={`url(#${skyId})`} />
      <Subject sunFill={`url(#${sunId})`} />
    </Svg>
  );
}
