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
  createRaysPath,
  createScallopedPath,
  createSparklePath,
  createWavePath,
} from './stampPaths';

/** A circle with the sun over the sea. */
export function FirstSessionStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder outer={createEllipsePath(55)} inner={createEllipsePath(51)} />
      <Path d={createEllipsePath(33)} strokeWidth={1.2} />
      <CurvedText baseline="M22 60a38 38 0 0 1 76 0" size={11}>
        FIRST SESSION
      </CurvedText>
      <CurvedText baseline="M14.5 60a45.5 45.5 0 0 0 91 0" size={9}>
        {dateText}
      </CurvedText>
      <InkShape d={createSparklePath(19, 70, 4) + createSparklePath(101, 70, 4)} />
      <InkShape d="M46 65a14 14 0 0 1 28 0z" />
      <Path d={createRaysPath({ count: 9, radii: [18.5, 26], spread: 152, centerY: 65 })} />
      <Path d={`M32 65h56${createWavePath(40, 73, 4)}${createWavePath(45, 81, 3)}`} />
    </>
  );
}

/** An arch with a swallow above the sunrise. */
export function EarlyBirdStamp({ dateText }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer="M16 114V50a44 44 0 0 1 88 0v64z"
        inner="M20 110V50a40 40 0 0 1 80 0v60z"
      />
      <CurvedText baseline="M32 58v-8a28 28 0 0 1 56 0v8" size={10.5}>
        EARLY BIRD
      </CurvedText>
      <InkShape d="M84 52l-6-2c-3-4-8-3-11 1-2-9-9-15-21-17 6 6 9 12 10 20-7 3-15 5-25 4l14 5-10 10c7-5 13-8 20-9 1 4 0 9-2 13 8-3 13-9 15-15 5-1 9-4 10-8z" />
      <TintedShape d="M66 94a12 12 0 0 1 24 0z" />
      <Path d="M20 94h80M78 78v-4M67 82l-3-3M89 82l3-3M30 88h10M45 88h12" />
      <StampText y={105}>{dateText}</StampText>
    </>
  );
}

/** A shield with a parasol. */
export function SpfHeroStamp({ dateText, paperColor }: StampArtworkProps) {
  return (
    <>
      <StampBorder
        outer="M60 4c14 7 30 10 46 10v44c0 29-19 47-46 58C33 105 14 87 14 58V14c16 0 32-3 46-10z"
        inner="M60 8.5c13 6 27 9 42 9.5v40c0 26-17 43-42 53.5C35 101 18 84 18 58V18c15-.5 29-3.5 42-9.5z"
      />
      <InkShape d="M18 23h84v17H18z" />
      <StampText y={36} size={13} color={paperColor}>
        SPF HERO
      </StampText>
      <TintedShape d="M35 67a26 22 0 0 1 50 0q-8-5-16 0-9-5-18 0-8-5-16 0z" />
      <InkShape d="M60 50q-8 5-9 17 9-5 18 0-1-12-9-17z" />
      <Path d="M60 47v32M42 81q18-4 36 0" />
      <InkShape d={createSparklePath(29, 51, 4) + createSparklePath(91, 51, 4)} />
      <StampText y={91} size={7}>
        {dateText}
      </StampText>
    </>
  );
}

/** A scalloped seal with a seven inside a sun. */
export function StreakStamp({ dateText, paperColor }: StampArtworkProps) {
  return (
    <>
      <StampBorder outer={createScallopedPath(21, 52)} inner={createEllipsePath(48)} />
      <CurvedText baseline="M24 60a36 36 0 0 1 72 0" size={10.5}>
        DAY STREAK
      </CurvedText>
      <CurvedText baseline="M17 60a43 43 0 0 0 86 0" size={9}>
        {dateText}
      </CurvedText>
      <InkShape d={createSparklePath(21, 64, 4) + createSparklePath(99, 64, 4)} />
      <Path
        d={createRaysPath({ count: 28, radii: [26, 31], spread: 347, centerY: 60 })}
        strokeWidth={1.3}
      />
      <Circle cx={60} cy={60} r={22} fill="currentColor" />
      <StampText y={72.5} size={35} color={paperColor}>
        7
      </StampText>
    </>
  );
}
