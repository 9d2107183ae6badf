import { Circle, Path, Rect } from 'react-native-svg';
import {
  Flower,
  GroundShadow,
  ILLUSTRATION_COLORS,
  Leaf,
  THREE_BLADES,
} from './illustrationParts';

const { stem, driedFlower, flower, leafDark, glass, metal, pot, potRim } =
  ILLUSTRATION_COLORS;

function HangingBranch({ x, y }: { x: number; y: number }) {
  return (
    <>
      <Path d={`M${x} 30V${y}`} stroke={stem} strokeWidth={2.5} />
      <Leaf
        x={x}
        y={y - 20}
        angle={150}
        length={17}
        color={leafDark}
        blades={THREE_BLADES}
      />
      <Leaf
        x={x}
        y={y - 20}
        angle={-150}
        length={17}
        color={leafDark}
        blades={THREE_BLADES}
      />
      <Flower x={x} y={y} radius={10} color={driedFlower} />
      <Flower x={x} y={y + 14} radius={8.5} color={driedFlower} />
      <Flower x={x} y={y + 26} radius={6} color={driedFlower} />
      <Rect x={x - 3} y={23} width={6} height={14} rx={2} fill={potRim} />
    </>
  );
}

export function DryingDrawing() {
  return (
    <>
      <Path
        d="M10 28H110"
        stroke={metal}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <HangingBranch x={29} y={68} />
      <HangingBranch x={60} y={84} />
      <HangingBranch x={91} y={70} />
    </>
  );
}

export function CuringDrawing() {
  return (
    <>
      <GroundShadow />
      <Rect
        x={28}
        y={44}
        width={64}
        height={84}
        rx={14}
        fill={glass}
        stroke={metal}
        strokeWidth={2}
      />
      <Flower x={50} y={78} radius={9} color={driedFlower} />
      <Flower x={71} y={82} radius={9} color={stem} />
      <Flower x={44} y={107} radius={10} color={stem} />
      <Flower x={76} y={108} radius={10} color={driedFlower} />
      <Flower x={59} y={100} radius={10} color={flower} />
      <Rect x={38} y={38} width={44} height={8} fill={pot} />
      <Rect x={34} y={28} width={52} height={13} rx={4} fill={potRim} />
    </>
  );
}

export function FinishedDrawing() {
  return (
    <>
      <CuringDrawing />
      <Circle cx={90} cy={56} r={14} fill={leafDark} />
      <Path
        d="M83.5 56l4.5 4.5 8.5-9"
        stroke={glass}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </>
  );
}
