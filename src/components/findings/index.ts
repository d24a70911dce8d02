export { FearChart } from './fear-chart';
export { FindingText } from './finding-text';
