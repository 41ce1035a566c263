// Makes the text behind `@script/*`, as Metro does for a phone.
const { bundleScripts } = require('../scripts/bundle-scripts.js')

module.exports = async () => bundleScripts()
