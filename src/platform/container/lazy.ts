export { AudioSampleSink, EncodedPacketSink } from 'mediabunny';
export { inspectPicture, readFrameTimes } from './picture';
export { withInput } from './input';
export { inspectContainer, soundLengthMs } from './sound';
export { readAacPackets, writeMedia } from './write';
