import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, heatmapScale } from '@/constants/theme';

import { COURT_LINES_PATH } from './CourtLines';

// Every drawing fills a 200 by 200 box and includes the ball.

const { primary, primaryDark, card: white, ball } = colors;
const [, pale, light] = heatmapScale;

function Ball({ x, y, radius = 14 }: { x: number; y: number; radius?: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 14}) rotate(30)`}>
      <Circle r={14} fill={ball} />
      <Line d="M-9 -10a13 13 0 0 1 0 20 M9 -10a13 13 0 0 0 0 20" color={white} width={1.6} />
    </G>
  );
}

function Line({
  d,
  color = white,
  width = 8,
}: {
  d: string;
  color?: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Person({
  x,
  y,
  scale,
  color,
}: {
  x: number;
  y: number;
  scale: number;
  color: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={color}>
      <Circle cy={-22} r={17} />
      <Path d="M-32 28a32 28 0 0 1 64 0a6 6 0 0 1-6 6h-52a6 6 0 0 1-6-6Z" />
    </G>
  );
}

function Cloud({ y = 0 }: { y?: number }): ReactElement {
  return (
    <Path
      transform={`translate(0 ${y})`}
      d="M62 138a28 28 0 0 1-3-55.8a42 42 0 0 1 81 0a28 28 0 0 1-2 55.8Z"
      fill={primary}
    />
  );
}

function Court(): ReactElement {
  return (
    <G transform="rotate(-10 100 100)">
      <Rect x={17} y={47} width={166} height={106} rx={12} fill={primary} />
      <G transform="translate(26 57) scale(0.74)">
        <Line d={COURT_LINES_PATH} width={3.2} />
      </G>
      <Ball x={170} y={57} />
    </G>
  );
}

function Calendar(): ReactElement {
  return (
    <G transform="rotate(-6 100 100)">
      <Rect x={40} y={44} width={120} height={116} rx={14} fill={white} />
      <Path d="M40 74V58a14 14 0 0 1 14-14h92a14 14 0 0 1 14 14v16Z" fill={primary} />
      <Line d="M70 36v18 M130 36v18" color={primaryDark} width={7} />
      <Rect x={52} y={84} width={28} height={40} rx={6} fill={light} />
      <Rect x={52} y={129} width={28} height={20} rx={6} fill={pale} />
      <Rect x={86} y={84} width={28} height={20} rx={6} fill={pale} />
      <Rect x={86} y={109} width={28} height={40} rx={6} fill={primary} />
      <Rect x={120} y={84} width={28} height={30} rx={6} fill={light} />
      <Ball x={154} y={150} radius={17} />
    </G>
  );
}

function Customers(): ReactElement {
  return (
    <G transform="rotate(-6 100 100)">
      <Rect x={42} y={46} width={124} height={80} rx={12} fill={light} />
      <Rect x={28} y={62} width={142} height={90} rx={14} fill={white} />
      <Person x={66} y={109} scale={0.72} color={primary} />
      <Line d="M104 92h48" color={primary} />
      <Line d="M104 109h36 M104 125h24" color={pale} />
      <Ball x={164} y={148} />
    </G>
  );
}

function Search(): ReactElement {
  return (
    <>
      <Line d="M122 122l30 30" color={primaryDark} width={16} />
      <Circle cx={90} cy={90} r={42} fill={white} stroke={primary} strokeWidth={12} />
      <Ball x={90} y={90} radius={18} />
    </>
  );
}

function Done(): ReactElement {
  return (
    <>
      <Circle cx={100} cy={100} r={56} fill={primary} />
      <Line d="M74 102l18 18l35-38" width={11} />
      <Line d="M32 62l-8-6 M46 42l-4-9 M164 146l9 6" color={light} width={6} />
      <Ball x={146} y={58} />
    </>
  );
}

function Prices(): ReactElement {
  return (
    <G transform="rotate(-24 100 100)">
      <Path
        d="M30 93l30-31a12 12 0 0 1 9-4h85a12 12 0 0 1 12 12v60a12 12 0 0 1-12 12h-85a12 12 0 0 1-9-4l-30-31a10 10 0 0 1 0-14Z"
        fill={primary}
      />
      <Circle cx={58} cy={100} r={8} fill={colors.primaryTint} />
      <Line d="M129 85c-6-9-30-8-29 4s30 8 30 22s-25 14-32 3 M114 72v56" width={6} />
      <Ball x={162} y={140} />
    </G>
  );
}

function Reports(): ReactElement {
  return (
    <>
      <Rect x={32} y={50} width={136} height={106} rx={14} fill={white} />
      <Rect x={47} y={116} width={21} height={26} rx={5} fill={pale} />
      <Rect x={75} y={98} width={21} height={44} rx={5} fill={light} />
      <Rect x={103} y={108} width={21} height={34} rx={5} fill={light} />
      <Rect x={131} y={76} width={21} height={66} rx={5} fill={primary} />
      <Ball x={142} y={54} />
    </>
  );
}

function Notifications(): ReactElement {
  return (
    <G transform="rotate(10 100 100)">
      <Ball x={100} y={146} radius={16} />
      <Circle cx={100} cy={44} r={9} fill={primary} />
      <Path
        d="M60 90a40 42 0 0 1 80 0v22l13 19a6 6 0 0 1-5 9h-96a6 6 0 0 1-5-9l13-19Z"
        fill={primary}
      />
      <Line d="M76 90a24 26 0 0 1 14-23" color={light} width={6} />
    </G>
  );
}

function Offline(): ReactElement {
  return (
    <>
      <Cloud />
      <Line d="M54 48l94 104" color={colors.primaryTint} width={22} />
      <Line d="M54 48l94 104" color={primaryDark} />
      <Ball x={152} y={62} />
    </>
  );
}

function TrafficCone(): ReactElement {
  return (
    <>
      <Path d="M88 46a8 8 0 0 1 16 0l30 98h-76Z" fill={primary} />
      <Path d="M79.4 74h33.2l5 16h-43.2Z M69.6 106h52.8l5 16h-62.8Z" fill={white} />
      <Rect x={42} y={140} width={108} height={14} rx={7} fill={primaryDark} />
      <Ball x={156} y={120} />
    </>
  );
}

function Team(): ReactElement {
  return (
    <>
      <Person x={54} y={112} scale={0.8} color={light} />
      <Person x={146} y={112} scale={0.8} color={light} />
      <Person x={100} y={110} scale={1.2} color={primary} />
      <Ball x={138} y={146} />
    </>
  );
}

function Series(): ReactElement {
  return (
    <>
      <Line d="M50 92a51 51 0 0 1 96-14 M150 52v28h-28" color={primary} width={12} />
      <Line d="M150 108a51 51 0 0 1-96 14 M50 148v-28h28" color={light} width={12} />
      <Ball x={100} y={100} radius={18} />
    </>
  );
}

function Rain(): ReactElement {
  return (
    <>
      <Ball x={140} y={60} radius={22} />
      <Cloud y={-14} />
      <Line d="M72 140l-6 16 M102 140l-10 26 M132 140l-6 16" color={light} />
    </>
  );
}

function Shield(): ReactElement {
  return (
    <>
      <Path
        d="M100 36l52 19v42c0 32-20 55-52 69c-32-14-52-37-52-69v-42Z"
        fill={primary}
        stroke={primary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Line d="M87 94v-10a13 13 0 0 1 26 0v10" width={7} />
      <Rect x={77} y={92} width={46} height={36} rx={8} fill={white} />
      <Ball x={100} y={110} radius={9} />
    </>
  );
}

function Mail(): ReactElement {
  return (
    <G transform="rotate(-8 100 100)">
      <Rect x={34} y={56} width={132} height={90} rx={14} fill={primary} />
      <Line d="M50 74l50 36l50-36" width={7} />
      <Ball x={162} y={58} radius={16} />
    </G>
  );
}

export const DRAWINGS = {
  court: Court,
  calendar: Calendar,
  customers: Customers,
  search: Search,
  done: Done,
  prices: Prices,
  reports: Reports,
  notifications: Notifications,
  offline: Offline,
  error: TrafficCone,
  team: Team,
  series: Series,
  rain: Rain,
  shield: Shield,
  mail: Mail,
} as const;
