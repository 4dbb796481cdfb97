module.exports = { transform: {}, testTimeout: 120_000 };
