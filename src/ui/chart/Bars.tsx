export { default as Bars } from './VictoryBars';
