import {
  AV_HWDEVICE_TYPE_D3D11VA,
  AV_HWDEVICE_TYPE_VAAPI,
  AV_HWDEVICE_TYPE_VIDEOTOOLBOX,
} from 'node-av/constants';
import { HardwareDeviceContext } from 'node-av/lib';
import type { Period } from '../recording/recording';
import { silenceLibav } from './libav';

const DEVICE_TYPE =
  process.platform === 'darwin'
    ? AV_HWDEVICE_TYPE_VIDEOTOOLBOX
    : process.platform === 'win32'
      ? AV_HWDEVICE_TYPE_D3D11VA
      : AV_HWDEVICE_TYPE_VAAPI;

let device: HardwareDeviceContext | null | undefined;

function openDevice(): HardwareDeviceContext | null {
  if (process.env.VOLLEYREEL_HARDWARE === 'off') return null;
  silenceLibav();
  const context = new HardwareDeviceContext();
  return context.create(DEVICE_TYPE, null, null) < 0 ? null : context;
}

/**
 * The machine's video decoder, if it has one and the picture is costly enough. All workers share
 * that one decoder, which for H.264 up to 1080p is slower than decoding on every core.
 */
export function hardwareFor({ codec, width, height }: Period): HardwareDeviceContext | null {
  const isCostly = codec === 'hevc' || (codec === 'avc' && width * height > 1920 * 1088);
  if (!isCostly) return null;
  return device === undefined ? (device = openDevice()) : device;
}
