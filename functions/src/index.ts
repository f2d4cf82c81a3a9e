export {lookUpPostcode} from './members/lookUpPostcode';
