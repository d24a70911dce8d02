import { IOSConfig } from 'expo/config-plugins';

type Reference = { value: string; comment: string };

const unquote = (text: string) => text.replace(/^"|"$/g, '');

/** What each target of a generated Xcode project is made of, by the target's name. */
export function readTargets(projectRoot: string) {
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(projectRoot).hash.project;
  const byId = Object.assign({}, ...Object.values<object>(objects));
  const follow = (references: Reference[] = []) =>
    references.map(({ value }) => byId[value]);
  const idsOf = (kind: string) =>
    Object.keys(objects[kind]).filter((id) => !id.endsWith('_comment'));

  function describeTarget(id: string) {
    const target = byId[id];
    const filesIn = (kind: string): string[] =>
      follow(target.buildPhases)
        .filter((phase) => phase.isa === kind)
        .flatMap((phase) => follow(phase.files))
        .map((file) => unquote(byId[file.fileRef].path));
    const [{ buildSettings }] = follow(
      byId[target.buildConfigurationList].buildConfigurations
    );
    return {
      bundleId: unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
      buildSettings,
      phases: target.buildPhases.map(({ comment }: Reference) => comment),
      sources: filesIn('PBXSourcesBuildPhase'),
      resources: filesIn('PBXResourcesBuildPhase'),
      embeds: filesIn('PBXCopyFilesBuildPhase'),
      folders: follow(target.fileSystemSynchronizedGroups).map(
        (folder) => folder.path
      ),
      // In a target's own folder an exception leaves a file out. In another's it takes one in.
      folderExceptions: idsOf('PBXFileSystemSynchronizedBuildFileExceptionSet')
        .filter((set) => byId[set].target === id)
        .flatMap((set) => byId[set].membershipExceptions.map(unquote)),
    };
  }

  return Object.fromEntries(
    idsOf('PBXNativeTarget').map((id) => [byId[id].name, describeTarget(id)])
  );
}
