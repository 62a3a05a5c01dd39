/** Under jest an HTML asset is its own path, which the fake `Asset.loadAsync` copies to the phone. */
module.exports = { process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)};` }) };
