import { requireNativeModule } from 'expo';
import { bind, type Call, type ReelMediaModule } from '../../../media/phone/binding';

export const call: Call = bind(requireNativeModule<ReelMediaModule>('ReelMedia'));
