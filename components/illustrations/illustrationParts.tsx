import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

/** The same in light and dark mode. */
export const ILLUSTRATION_COLORS = {
  stem: '#2f9e6b',
  leafDark: '#1f9d68',
  leaf: '#34bd80',
  leafLight: '#5ed69c',
  leafYoung: '#7fe3b0',
  flower: '#a7e3a0',
  driedFlower: '#7fb069',
  pistil: '#e9ad14',
  pot: '#d99a0b',
  potRim: '#f0bb35',
  soil: '#5b4636',
  glass: '#dbeafe',
  water: '#5ba3e0',
  paper: '#ffffff',
  metal: '#8fa3b8',
  lampBody: '#dbe4ee',
  shadow: '#000000',
};

interface LeafProps {
  x: number;
  y: number;
  angle: number;
  length: number;
  color: string;
  /** Each blade as its angle and its share of `length`, back to front. */
  blades?: readonly (readonly [number, number])[] | undefined;
}

export const ONE_BLADE = [[0, 1]] as const;
export const THREE_BLADES = [
  [-38, 0.75],
  [38, 0.75],
  [0, 1],
] as const;
const FIVE_BLADES = [
  [-62, 0.62],
  [62, 0.62],
  [-31, 0.85],
  [31, 0.85],
  [0, 1],
] as const;
const BLADE_LENGTH = 100;
const BLADE_PATH = 'M0 0C20 -30 17 -68 0 -100C-17 -68 -20 -30 0 0Z';

export function Leaf({
  x,
  y,
  angle,
  length,
  color,
  blades = FIVE_BLADES,
}: LeafProps) {
  return blades.map(([bladeAngle, share]) => (
    <Path
      key={bladeAngle}
      d={BLADE_PATH}
      fill={color}
      transform={`translate(${x} ${y}) rotate(${angle + bladeAngle}) scale(${(length * share) / BLADE_LENGTH})`}
    />
  ));
}

interface FlowerProps {
  x: number;
  y: number;
  radius: number;
  color?: string;
}

export function Flower({
  x,
  y,
  radius,
  color = ILLUSTRATION_COLORS.flower,
}: FlowerProps) {
  return (
    <G fill={ILLUSTRATION_COLORS.pistil}>
      <Ellipse cx={x} cy={y} rx={radius} ry={radius * 1.25} fill={color} />
      <Circle cx={x - radius * 0.35} cy={y - radius * 0.2} r={1.4} />
      <Circle cx={x + radius * 0.4} cy={y + radius * 0.35} r={1.4} />
    </G>
  );
}

export function GroundShadow() {
  return (
    <Ellipse
      cx={60}
      cy={129}
      rx={28}
      ry={3.5}
      fill={ILLUSTRATION_COLORS.shadow}
      opacity={0.14}
    />
  );
}

export function PlantPot() {
  return (
    <>
      <GroundShadow />
      <Path
        d="M40 102h40l-4.5 23a4 4 0 0 1-4 3.4H48.5a4 4 0 0 1-4-3.4z"
        fill={ILLUSTRATION_COLORS.pot}
      />
      <Rect
        x={36}
        y={95}
        width={48}
        height={10}
        rx={4}
        fill={ILLUSTRATION_COLORS.potRim}
      />
    </>
  );
}
