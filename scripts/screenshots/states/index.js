/** Maps a file name to `{ scenario, time, steps }`. The scenario defaults to "sample". */
const STATES = {
  ...require('./home'),
  ...require('./routines'),
  ...require('./progress'),
  ...require('./settings'),
  ...require('./backup'),
};

module.exports = { STATES };
