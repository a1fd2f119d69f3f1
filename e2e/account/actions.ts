export {openSetting, openTab} from '../support/navigation';
