// The calendar and the clock, in a module of their own so that they load only when first opened.
import { en, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);

export { Calendar, TimePicker } from 'react-native-paper-dates';
