import { useId } from 'react';
import { Defs, Path, type PathProps, Text, TextPath } from 'react-native-svg';

import { SERIF_FONT_FAMILY } from '../../../constants/typography';

/** Artwork is drawn in `currentColor`, inside a group that strokes and does not fill. */
export interface StampArtworkProps {
  /** The unlock date, or a stand-in while locked. */
  dateText: string;
  paperColor: string;
}

const TEXT_STYLE = {
  fontFamily: SERIF_FONT_FAMILY,
  textAnchor: 'middle',
  fill: 'currentColor',
  stroke: 'none',
} as const;

/** A heavy outline over a wash of ink, and a hairline inside it. */
export function StampBorder({ outer, inner }: { outer: string; inner: string }) {
  return (
    <>
      <TintedShape d={outer} strokeWidth={2.6} tint={0.08} />
      <Path d={inner} strokeWidth={0.9} />
    </>
  );
}

export function InkShape(props: PathProps) {
  return <Path fill="currentColor" stroke="none" {...props} />;
}

/** An outline over a translucent fill. They are two paths because iOS ignores `fillOpacity` on `currentColor`. */
export function TintedShape({ tint = 0.25, ...props }: PathProps & { tint?: number }) {
  return (
    <>
      <InkShape d={props.d} opacity={tint} />
      <Path {...props} />
    </>
  );
}

interface StampTextProps {
  children: string;
  x?: number;
  y: number;
  size?: number;
  color?: string;
}

export function StampText({
  children,
  x = 60,
  y,
  size = 8,
  color = 'currentColor',
}: StampTextProps) {
  return (
    <Text {...TEXT_STYLE} x={x} y={y} fontSize={size} letterSpacing={0.5} fill={color}>
      {children}
    </Text>
  );
}

/** Text centred along `baseline`. */
export function CurvedText({
  children,
  baseline,
  size = 8,
}: {
  children: string;
  baseline: string;
  size?: number;
}) {
  const pathId = useId();
  return (
    <>
      <Defs>
        <Path id={pathId} d={baseline} />
      </Defs>
      <Text {...TEXT_STYLE} fontSize={size} letterSpacing={1}>
        <TextPath href={`#${pathId}`} startOffset="50%">
          {children}
        </TextPath>
      </Text>
    </>
  );
}
