import type { SessionAlertKind } from '../../engine/session/progress';

export const SESSION_ALERT_TEXTS: Record<SessionAlertKind, { title: string; body: string }> = {
  frontStart: { title: 'Into the sun', body: 'Lie face up. Your front time has started.' },
  flipWarning: { title: 'Flip in 30 seconds', body: 'Get ready to turn over.' },
  flip: { title: 'Time to flip', body: 'Turn over and lie face down.' },
  stop: { title: 'Time to stop', body: 'Move into the shade now.' },
  coolDownEnd: { title: 'Session complete', body: 'Drink some water and stay in the shade.' },
  reapply: { title: 'Reapply sunscreen', body: 'It wears off in two hours. Put on a fresh layer.' },
  swimLimit: {
    title: 'Today’s limit is reached',
    body: 'Leave the water and move into the shade.',
  },
};

/** The sentence that is spoken, and shown inside the app. */
export function getCueText(kind: SessionAlertKind): string {
  const { title, body } = SESSION_ALERT_TEXTS[kind];
  return `${title}. ${body}`;
}

export function getStartCueText(spf: number): string {
  return `Stay in the shade and put on SPF ${spf}. Confirm when it’s on.`;
}
