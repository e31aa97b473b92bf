import type { Page } from 'playwright-core';

import type { Fault } from '../../dev/browser/faults';

export interface SceneControls {
  page: Page;
  /** Waits for animations to end, then writes `<name>.<variant>.png`. `name` must be unique among all scenes. */
  capture: (name: string) => Promise<void>;
  /** Replaces the active faults without reloading the page. */
  setFaults: (faults: Fault[]) => Promise<void>;
}

/** Every module in `scenes/` exports `scenes: Scene[]`. A scene starts from its own copy of the data. */
export interface Scene {
  name: string;
  /** The disclaimer is already accepted in all but `'firstLaunch'`. The default is `'sample'`. */
  data?: 'firstLaunch' | 'empty' | 'sample';
  /** Active from launch. */
  faults?: Fault[];
  /** Matches the console errors that the scene causes on purpose. */
  expectedProblems?: RegExp;
  run(controls: SceneControls): Promise<void>;
}
