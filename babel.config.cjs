// Metro applies this preset by default, but Jest's platform presets need it to be declared.
module.exports = { presets: ['babel-preset-expo'] };
