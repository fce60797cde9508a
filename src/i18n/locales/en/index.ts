import actions from './actions.json';
import challenge from './challenge.json';
import common from './common.json';
import deviceCheck from './deviceCheck.json';
import errors from './errors.json';
import library from './library.json';
import more from './more.json';
import part from './part.json';
import record from './record.json';
import result from './result.json';
import video from './video.json';

export default {
  actions,
  challenge,
  common,
  deviceCheck,
  errors,
  library,
  more,
  part,
  record,
  result,
  video,
};
