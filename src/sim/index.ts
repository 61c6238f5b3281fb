export { namesOfSide } from './camera';
export { simulateMatch, type SimulatedMatch, type TrueRally, type Truth } from './match';
export { createScenario, SAMPLE_SCENARIO, type Scenario } from './scenario';
export { ballsInPicture, peopleInPicture } from './scene';
export { createPainter, type Painter } from './paint/painter';
export { renderSound } from './sound';
export { simulatedFeatures } from './features';
export { writeSimulatedMatch, type VideoOptions } from './write';
