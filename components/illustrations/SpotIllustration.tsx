import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS, Leaf, THREE_BLADES } from './illustrationParts';
import { SeedlingDrawing } from './plantDrawings';

const {
  glass,
  lampBody,
  leaf,
  leafDark,
  metal,
  paper,
  pistil,
  pot,
  potRim,
  soil,
  water,
} = ILLUSTRATION_COLORS;

/** The colour of each product's row, with the index of its first and last week. */
const CHART_ROWS = [
  [leaf, 0, 1],
  [water, 0, 3],
  [potRim, 2, 3],
  [leafDark, 1, 2],
] as const;
const CHART_WEEKS = [0, 1, 2, 3];

interface BottleProps {
  /** The centre of the bottle's base. */
  x: number;
  y: number;
  scale: number;
  color: string;
}

function Bottle({ x, y, scale, color }: BottleProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M-6-54h12v5q10 3 10 12V-5q0 5-5 5h-22q-5 0-5-5v-32q0-9 10-12z"
        fill={color}
      />
      <Rect x={-8} y={-62} width={16} height={9} rx={2.5} fill={metal} />
      <Rect x={-11} y={-33} width={22} height={24} rx={4} fill={paper} />
      <Leaf
        x={0}
        y={-13}
        angle={0}
        length={16}
        color={leafDark}
        blades={THREE_BLADES}
      />
    </G>
  );
}

function ShelfDrawing() {
  return (
    <>
      <Bottle x={27} y={92} scale={0.8} color={water} />
      <Bottle x={61} y={92} scale={1.1} color={pot} />
      <Bottle x={94} y={92} scale={0.7} color={leaf} />
      <Rect x={8} y={92} width={104} height={6} rx={3} fill={metal} />
    </>
  );
}

function ChartDrawing() {
  return (
    <>
      <Rect
        x={15}
        y={18}
        width={70}
        height={84}
        rx={8}
        fill={paper}
        stroke={lampBody}
      />
      <Rect x={38} y={13} width={24} height={10} rx={4} fill={metal} />
      <Rect x={23} y={31} width={32} height={5} rx={2.5} fill={metal} />
      {CHART_ROWS.flatMap(([color, firstWeek, lastWeek], rowIndex) =>
        CHART_WEEKS.map(week => (
          <Rect
            key={`${rowIndex}-${week}`}
            x={23 + week * 14}
            y={43 + rowIndex * 13}
            width={12}
            height={10}
            rx={3}
            fill={week >= firstWeek && week <= lastWeek ? color : glass}
          />
        ))
      )}
      <Bottle x={92} y={106} scale={0.82} color={pot} />
    </>
  );
}

function AlertDrawing() {
  return (
    <>
      <G transform="translate(-20 -58) scale(1.28)">
        <SeedlingDrawing />
      </G>
      <Circle
        cx={88}
        cy={90}
        r={17}
        fill={pistil}
        stroke={paper}
        strokeWidth={3}
      />
      <Path
        d="M88 81v10M88 98v.5"
        stroke={soil}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

const DRAWINGS = {
  shelf: ShelfDrawing,
  chart: ChartDrawing,
  alert: AlertDrawing,
};

interface SpotIllustrationProps {
  name: keyof typeof DRAWINGS;
  size: number;
}

export function SpotIllustration({ name, size }: SpotIllustrationProps) {
  const Drawing = DRAWINGS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Drawing />
    </Svg>
  );
}
