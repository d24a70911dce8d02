/** A Babel plugin that gives Jest the `require.context` which Metro gives the app. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [folder] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        require('@test/native/require-context').requireContext(__dirname, ${folder})
      `);
    },
  },
});
