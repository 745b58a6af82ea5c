// Operates the rendered app as a user would, for the steps of a scenario.

import type { Stroke } from '../../src/domain/signature/strokes';
import type { VirtualClock } from '../fakes/VirtualClock';
import type { UserActions } from '../scenarios/Scenario';

const CONTROL_SELECTOR =
  'input, [role=button], [role=radio], [role=switch], [role=tab], [role=img]';
const POLL_STEP_MS = 50;
const EFFECT_DELAY_MS = 20;
const MAX_POLL_COUNT = 400;
/** Browsers accept pointer capture only for an active pointer, which the mouse always is. */
const MOUSE_POINTER = { pointerId: 1, pointerType: 'mouse', isPrimary: true, bubbles: true };

function findVisible(
  selector: string,
  matches: (text: string) => boolean,
): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(`#app :is(${selector})`)].find(
    element =>
      !element.closest('[aria-hidden=true]') &&
      element.getAttribute('aria-disabled') !== 'true' &&
      element.checkVisibility() &&
      matches(element.getAttribute('aria-label') ?? element.textContent),
  );
}

function waitForFrame(): Promise<unknown> {
  return new Promise(requestAnimationFrame);
}

export function createUserActions(clock: VirtualClock): UserActions {
  async function waitUntilFound(description: string, find: () => HTMLElement | undefined) {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      await waitForFrame();
      const element = find();
      if (element) return element;
      await clock.advance(POLL_STEP_MS);
    }
    throw new Error(`The scenario did not find "${description}"`);
  }

  const findControl = (label: string) =>
    waitUntilFound(
      label,
      () =>
        findVisible(CONTROL_SELECTOR, text => text === label) ??
        findVisible(CONTROL_SELECTOR, text => text.includes(label)),
    );

  async function drawStroke(pad: HTMLElement, stroke: Stroke) {
    const { left, top, width } = pad.getBoundingClientRect();
    const scale = width / 350;
    stroke.forEach(({ x, y }, index) => {
      const position = { ...MOUSE_POINTER, clientX: left + x * scale, clientY: top + y * scale };
      pad.dispatchEvent(
        new PointerEvent(index === 0 ? 'pointerdown' : 'pointermove', { ...position, buttons: 1 }),
      );
      if (index === stroke.length - 1) pad.dispatchEvent(new PointerEvent('pointerup', position));
    });
    await waitForFrame();
  }

  return {
    wait: durationMs => clock.advance(durationMs),
    async see(text) {
      await waitUntilFound(text, () =>
        findVisible('[dir=auto]', content => content.includes(text)),
      );
    },
    async tap(label) {
      await findControl(label);
      // react-native-web enables a press handler in an effect, after the element looks enabled.
      await new Promise(resolve => setTimeout(resolve, EFFECT_DELAY_MS));
      (await findControl(label)).click();
      await clock.advance(0);
    },
    async type(label, text) {
      const input = await findControl(label);
      // React sees a change only when the value bypasses the setter that it put on the element.
      Reflect.set(HTMLInputElement.prototype, 'value', text, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    },
    async draw(label, strokes) {
      const pad = await findControl(label);
      for (const stroke of strokes) await drawStroke(pad, stroke);
    },
  };
}
