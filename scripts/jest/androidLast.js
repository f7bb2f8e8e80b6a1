const { default: Sequencer } = require('@jest/test-sequencer');

const isAndroid = ({ context }) => Number(context.config.displayName.name === 'android');

/** Android's tests then find their files transformed, where beside iOS's they would do the same work twice. */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isAndroid(a) - isAndroid(b));
  }
};
