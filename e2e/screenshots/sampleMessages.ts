export {SAMPLE_MESSAGES} from '../support/sampleMessages';
