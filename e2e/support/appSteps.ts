export {getButton, getMessageRow} from './locators';
