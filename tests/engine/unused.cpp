// Only for the linker: the engine names these classes for playing files, which the app never does.
#include <cstddef>

namespace audioapi {

struct AudioFileSourceNode {
  virtual ~AudioFileSourceNode();
};
AudioFileSourceNode::~AudioFileSourceNode() = default;

struct MediaElementAudioSourceNode {
  virtual ~MediaElementAudioSourceNode();
  void onOutputsDisconnected();
  bool fileSourceNodePaused() const;
  size_t getFileSourceNodeUseCount() const;
};
MediaElementAudioSourceNode::~MediaElementAudioSourceNode() = default;
void MediaElementAudioSourceNode::onOutputsDisconnected() {}
bool MediaElementAudioSourceNode::fileSourceNodePaused() const { return false; }
size_t MediaElementAudioSourceNode::getFileSourceNodeUseCount() const { return 0; }

} // namespace audioapi
