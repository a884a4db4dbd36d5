const { dirname, join } = require('node:path');

/** Metro has `require.context` and Jest doesn't, so this Babel plugin spells it out. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (!call.get('callee').matchesPattern('require.context') || filename.includes('node_modules')) return;
      const folder = JSON.stringify(join(dirname(filename), call.node.arguments[0].value));
      call.replaceWith(
        template.expression.ast(`Object.assign((key) => require(${folder} + key.slice(1)), {
          keys: () =>
            require('node:fs')
              .readdirSync(${folder}, { recursive: true })
              .filter((file) => file.endsWith('.tsx'))
              .map((file) => './' + file),
        })`),
      );
    },
  },
});
