export { AuthNavigator } from './components/AuthNavigator';
