// jest-expo's iOS and Android presets read this. Metro would do the same without it.
module.exports = { presets: ['babel-preset-expo'] };
