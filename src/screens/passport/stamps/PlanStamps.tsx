import { Circle, Path } from 'react-native-svg';

import {
  CurvedText,
  InkShape,
  type StampArtworkProps,
  StampBorder,
  StampText,
  TintedShape,
} from './StampParts';
import {
  createEllipsePath,
  createPolygonPath,
  createSparklePath,
  createWavePath,
} from './stampPaths';

/** An entry stamp with a plane leaving a map pin. */
export function FirstPlanStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer="M15 17h90q10 0 10 10v66q0 10-10 10H15q-10 0-10-10V27q0-10 10-10z"
        inner="M16 21h88q7 0 7 7v64q0 7-7 7H16q-7 0-7-7V28q0-7 7-7z"
      />
      <StampText y={36} size={12.5}>
        FIRST PLAN
      </StampText>
      <Path d="M9 41h102M9 84h102" strokeWidth={0.9} />
      <TintedShape d="M24 74c-5-6-8-10-8-14a8 8 0 0 1 16 0c0 4-3 8-8 14z" />
      <Circle cx={24} cy={60} r={2} fill="currentColor" />
      <Path d="M29 77c14 3 20-14 11-16-8-1-6 20 24 11" strokeDasharray="1 3.4" />
      <InkShape
        transform="translate(85 62) rotate(-24)"
        d="M20 0c0-2-4-3-7-3H6L-5-18h-4L-4-3h-8l-4-5h-3l2 8-2 8h3l4-5h8L-9 18h4L6 3h7c3 0 7-1 7-3z"
      />
      <StampText y={94.5} size={8.5}>
        {dateText}
      </StampText>
    </>
  );
}

/** A triangle with a sailing boat. */
export function ThreeDayPlanStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer="M54 9q6-9 12 0l50 91q4 10-6 10H10q-10 0-6-10z"
        inner="M57 12q3-4 6 0l49 89q2 5-3 5H11q-5 0-3-5z"
      />
      <InkShape d="M62 29q13 16 15 34H62z" />
      <TintedShape d="M58 37v26H43q9-11 15-26z" strokeWidth={1.2} />
      <InkShape d="M40 67h41l-6 7H46z" />
      <Path d={createWavePath(30, 78, 6)} strokeWidth={1.3} />
      <StampText y={92.5} size={11}>
        3-DAY PLAN
      </StampText>
      <StampText y={102.5} size={7.5}>
        {dateText}
      </StampText>
    </>
  );
}

/** A pentagon with a starfish. */
export function FiveDayPlanStamp({ dateText, paperColor }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer={createPolygonPath(5, 59, { centerY: 64 })}
        inner={createPolygonPath(5, 54, { centerY: 64 })}
      />
      <Path
        fill="currentColor"
        strokeWidth={3}
        d="M62 23q1 13 5 18 6 3 18 1-10 8-14 13 0 7 5 18-10-8-16-9-7 1-18 8 7-11 7-18-4-6-13-13 12 2 18-1 4-6 8-17z"
      />
      <Path
        d="M60 51l1.5-21M60 51l19-7M60 51l12 16M60 51L47 66M60 51l-18-7"
        stroke={paperColor}
        strokeWidth={2}
        strokeDasharray="0.1 5"
      />
      <InkShape d={createSparklePath(29, 60, 4) + createSparklePath(91, 60, 4)} />
      <StampText y={89} size={10.5}>
        5-DAY PLAN
      </StampText>
      <StampText y={101}>{dateText}</StampText>
    </>
  );
}

/** An oval with a palm on an island. */
export function SevenDayPlanStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder outer={createEllipsePath(57, 48)} inner={createEllipsePath(53, 44)} />
      <CurvedText baseline="M20 60a40 31.5 0 0 1 80 0" size={10.5}>
        7-DAY PLAN
      </CurvedText>
      <CurvedText baseline="M13 60a47 39 0 0 0 94 0">{dateText}</CurvedText>
      <InkShape d="M62 48q-9-9-22 1 11-3 22-1zM62 48q-4-14-17-11 10 3 17 11zM62 48q2-14 16-11-10 3-16 11zM62 48q11-8 22 3-11-4-22-3zM62 48q-14 0-15 14 6-10 15-14zM62 48q13 2 13 15-5-10-13-15z" />
      <InkShape d="M61 48q-7 13-7 27h5q-2-14 4-27z" />
      <TintedShape d="M38 80q20-13 42 0z" />
      <Path d={`M22 80h76${createWavePath(45, 86, 3)}M19 62q3-3 6 0 3-3 6 0`} strokeWidth={1.3} />
      <TintedShape d="M89 64a5 5 0 1 0 10 0a5 5 0 1 0-10 0z" />
    </>
  );
}
