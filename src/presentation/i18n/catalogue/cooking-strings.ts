export const scalingStrings = {
  fewerServings: 'Fewer servings',
  moreServings: 'More servings',
  reset: 'Reset',
  resetScale: 'Reset to the written amounts',
  byIngredient: 'I have…',
  byIngredientTitle: 'Scale by an ingredient',
  byIngredientHelp: 'Pick the one you have more or less of, and everything else follows.',
  applyScale: 'Scale recipe',
  scaleOutOfRange: 'That is too far from the recipe’s amount. Check the unit.',
  units: 'Units',
  unitSystems: { asWritten: 'As written', metric: 'Metric', us: 'US' },
  formatWrittenAmount: (line: string): string => `The recipe asks for ${line}.`,
  formatAvailableAmount: (unit: string | null): string =>
    unit === null ? 'How many do you have?' : `How much do you have (${unit})?`,
  formatMultiple: (factor: string): string => `${factor}×`,
  formatScaled: (factor: string): string => `Scaled to ${factor}×`,
  formatServingsLabel: (servings: string): string => `Servings: ${servings}`,
  formatUnitsLabel: (unitSystem: string): string => `Units: ${unitSystem}`,
} as const;

export const cookingStrings = {
  start: 'Cook',
  resume: 'Resume',
  close: 'Close cook mode',
  allIngredients: 'All ingredients',
  noIngredients: 'This recipe lists no ingredients.',
  nextStep: 'Next step',
  finish: 'Finish',
  stop: 'Stop cooking',
  stopHelp: 'Clears the ticks, the step and the scaling',
  keepCooking: 'Keep cooking',
  formatStopped: (title: string): string => `Stopped cooking ${title}`,
  appendSection: (text: string, sectionTitle: string | null): string =>
    sectionTitle === null ? text : `${text} · ${sectionTitle}`,
  formatStepPosition: (stepNumber: number, stepCount: number): string => `Step ${stepNumber} of ${stepCount}`,
  formatFinished: (title: string): string => `${title} is ready. Enjoy!`,
} as const;

export const timerStrings = {
  title: 'Timers',
  open: 'Show timers',
  done: 'Done',
  paused: 'Paused',
  extend: '+1 min',
  extendLabel: 'Add 1 minute',
  pause: 'Pause timer',
  resume: 'Resume timer',
  cancel: 'Cancel timer',
  cancelled: 'Timer cancelled',
  dismiss: 'Dismiss timer',
  alertBody: 'Your timer is done.',
  problems: {
    denied: {
      message: 'Timer alerts need permission.',
      help: 'Until then, keep Hobnote open.',
      action: 'Open settings',
    },
    inexact: { message: 'Timer alerts may be late.', help: 'Allow alarms to get them on time.', action: 'Allow' },
  },
  formatStart: (duration: string): string => `Start ${duration} timer`,
  formatName: (recipeTitle: string, stepNumber: number | null): string =>
    stepNumber === null ? recipeTitle : `${recipeTitle} · step ${stepNumber}`,
  formatDetail: (duration: string, stepText: string | null): string =>
    stepText === null ? duration : `${duration} · ${stepText}`,
  formatMoreCount: (count: number): string => `+${count}`,
  formatFinished: (name: string): string => `Timer done: ${name}`,
} as const;
