// A scenario that only taps its way to a screen.

import type { Player, Scenario } from './Scenario';

type GetLabels = (t: Player['t']) => string[];

/** Taps each label but the last, which is the text expected at the end. */
export async function followLabels(player: Player, getLabels: GetLabels): Promise<void> {
  const labels = getLabels(player.t);
  await player.wait(1_000);
  for (const label of labels.slice(0, -1)) await player.tap(label);
  await player.see(labels.at(-1)!);
}

export function defineRoute(seed: Scenario['seed'], getLabels: GetLabels): Scenario {
  return { seed, play: player => followLabels(player, getLabels) };
}
