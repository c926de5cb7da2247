export { pairConnector } from './pair-connector';
