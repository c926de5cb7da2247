export { pairConnector } from './pair-connector';
export { unpairConnector } from './unpair';
