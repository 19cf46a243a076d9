module.exports = () => globalThis.fakeGateway.stop();
