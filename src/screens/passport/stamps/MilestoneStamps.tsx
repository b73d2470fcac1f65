import { Circle, Path } from 'react-native-svg';

import {
  InkShape,
  type StampArtworkProps,
  StampBorder,
  StampText,
  TintedShape,
} from './StampParts';
import { createPerforatedPath, createPolygonPath, createSparklePath } from './stampPaths';

/** An octagon with an arrow in a target. */
export function TargetShadeStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer={createPolygonPath(8, 58, { startAngle: 22.5 })}
        inner={createPolygonPath(8, 53.5, { startAngle: 22.5 })}
      />
      <StampText y={28} size={11}>
        TARGET
      </StampText>
      <TintedShape d="M38 56a22 22 0 1 0 44 0a22 22 0 1 0-44 0z" tint={0.14} />
      <TintedShape d="M46 56a14 14 0 1 0 28 0a14 14 0 1 0-28 0z" />
      <Circle cx={60} cy={56} r={6} fill="currentColor" />
      <Path d="M60 56l31-16" strokeWidth={2} />
      <InkShape d="M85 43l2-7 8-4-1 6.5 6 3-8 4z" />
      <InkShape d={createSparklePath(24, 58, 5) + createSparklePath(95, 66, 3.5)} />
      <StampText y={92} size={11}>
        SHADE
      </StampText>
      <StampText y={102.5} size={7}>
        {dateText}
      </StampText>
    </>
  );
}

/** A hexagon with an hourglass. */
export function SixtyMinutesStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder outer={createPolygonPath(6, 57)} inner={createPolygonPath(6, 52.5)} />
      <Path d="M46 24h28M46 67h28" strokeWidth={3} />
      <Path d="M49 24c0 14 9 16 9 21.5S49 53 49 67M71 24c0 14-9 16-9 21.5S71 53 71 67" />
      <InkShape d="M53.5 34h13q-2 4-6.5 8-4.5-4-6.5-8zM52 65q2-6 8-9 6 3 8 9z" />
      <Path d="M60 45v10" strokeWidth={1} strokeDasharray="0.5 2.4" />
      <StampText x={32} y={53} size={16}>
        60
      </StampText>
      <InkShape d={createSparklePath(87, 47, 7) + createSparklePath(95, 56, 3)} />
      <StampText y={83} size={11.5}>
        MINUTES
      </StampText>
      <StampText y={93} size={7}>
        {dateText}
      </StampText>
    </>
  );
}

/** A ticket with a scallop shell. */
export function ThreeHundredMinutesStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer="M16 20h88a11 11 0 0 0 11 11v58a11 11 0 0 0-11 11H16A11 11 0 0 0 5 89V31a11 11 0 0 0 11-11z"
        inner="M19.5 24h81A15 15 0 0 0 111 34.5v51A15 15 0 0 0 100.5 96h-81A15 15 0 0 0 9 85.5v-51A15 15 0 0 0 19.5 24z"
      />
      <TintedShape
        d="M34 69L16 57q-3-6 2-9 0-7 6-7 3-6 10-3 7-3 10 3 6 0 6 7 5 3 2 9z"
        strokeWidth={1.4}
      />
      <Path d="M34 69L18 48M34 69L24 41M34 69V38M34 69l10-28M34 69l16-21" strokeWidth={1} />
      <InkShape d="M29 66h10l3 7H26z" />
      <StampText x={82} y={57} size={25}>
        300
      </StampText>
      <StampText x={82} y={70} size={9.5}>
        MINUTES
      </StampText>
      <Path d="M14 79h92" strokeWidth={1} strokeDasharray="2 3" />
      <StampText y={90.5} size={8.5}>
        {dateText}
      </StampText>
    </>
  );
}

/** A postage stamp with a camera. */
export function CheckInsStamp({ dateText, paperColor }: StampArtworkProps) {
  return (
    <>
      <StampBorder outer={createPerforatedPath()} inner="M24 13h72v94H24z" />
      <StampText x={35} y={34} size={20}>
        5
      </StampText>
      <InkShape d={createSparklePath(82, 27, 7) + createSparklePath(71, 22, 3)} />
      <InkShape d="M38 44h9l4-7h18l4 7h9q4 0 4 4v23q0 4-4 4H38q-4 0-4-4V48q0-4 4-4z" />
      <Circle cx={60} cy={58} r={11} stroke={paperColor} strokeWidth={2} />
      <Path d="M54 58a6 6 0 0 1 6-6M78 50h2" stroke={paperColor} />
      <StampText y={89} size={10}>
        CHECK-INS
      </StampText>
      <Path d="M24 93.5h72" strokeWidth={0.9} />
      <StampText y={103} size={7.5}>
        {dateText}
      </StampText>
    </>
  );
}
