require("tsx/cjs")

module.exports = require("../app.config.ts").default
