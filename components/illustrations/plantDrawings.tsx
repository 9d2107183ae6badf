import { Fragment, type ComponentProps } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import {
  Flower,
  ILLUSTRATION_COLORS,
  Leaf,
  ONE_BLADE,
  PlantPot,
  THREE_BLADES,
} from './illustrationParts';

const { stem, soil, leaf, leafDark, leafLight, leafYoung } =
  ILLUSTRATION_COLORS;

function Stem({ topY }: { topY: number }) {
  return (
    <Path
      d={`M60 98V${topY}`}
      stroke={stem}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}

interface LeafPairProps extends Omit<ComponentProps<typeof Leaf>, 'x'> {
  /** The horizontal distance from the stem to each leaf. */
  offset: number;
}

function LeafPair({ offset, ...leafProps }: LeafPairProps) {
  const { y, angle } = leafProps;
  return [-1, 1].map(side => (
    <Fragment key={side}>
      <Path
        d={`M60 ${y + 7}q${(side * offset) / 2} -2 ${side * offset} -7`}
        stroke={stem}
        strokeWidth={1.8}
        fill="none"
      />
      <Leaf {...leafProps} x={60 + side * offset} angle={side * angle} />
    </Fragment>
  ));
}

export function GerminationDrawing() {
  return (
    <>
      <Stem topY={80} />
      <Ellipse
        cx={53}
        cy={76}
        rx={8}
        ry={4.2}
        fill={leafLight}
        transform="rotate(28 53 76)"
      />
      <Ellipse
        cx={67}
        cy={76}
        rx={8}
        ry={4.2}
        fill={leaf}
        transform="rotate(-28 67 76)"
      />
      <Ellipse cx={60} cy={97} rx={19} ry={7} fill={soil} />
      <PlantPot />
    </>
  );
}

export function SeedlingDrawing() {
  return (
    <>
      <Stem topY={74} />
      <LeafPair
        y={80}
        offset={7}
        angle={68}
        length={19}
        color={leaf}
        blades={ONE_BLADE}
      />
      <Leaf
        x={60}
        y={76}
        angle={0}
        length={17}
        color={leafYoung}
        blades={THREE_BLADES}
      />
      <PlantPot />
    </>
  );
}

export function VegetativeDrawing() {
  return (
    <>
      <Stem topY={36} />
      <LeafPair y={80} offset={17} angle={68} length={26} color={leafDark} />
      <LeafPair y={60} offset={13} angle={58} length={22} color={leaf} />
      <LeafPair y={44} offset={8} angle={48} length={16} color={leafLight} />
      <Leaf x={60} y={38} angle={0} length={20} color={leafYoung} />
      <PlantPot />
    </>
  );
}

export function FloweringDrawing() {
  return (
    <>
      <Stem topY={30} />
      <LeafPair y={82} offset={19} angle={68} length={26} color={leafDark} />
      <LeafPair y={63} offset={16} angle={58} length={23} color={leaf} />
      <LeafPair y={46} offset={11} angle={48} length={18} color={leafLight} />
      <Flower x={60} y={34} radius={8} />
      <Flower x={60} y={24} radius={7} />
      <Flower x={60} y={15} radius={5} />
      <Flower x={49} y={56} radius={4.5} />
      <Flower x={71} y={56} radius={4.5} />
      <PlantPot />
    </>
  );
}
