// react-native-audio-api's own engine, driven from Node one block at a time.
// Each call does what the library's host object of the same name does on a phone.
#include <audioapi/core/AudioContext.h>
#include <audioapi/core/OfflineAudioContext.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/DelayNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/sources/AudioBufferQueueSourceNode.h>
#include <audioapi/core/sources/OscillatorNode.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>
#include <audioapi/types/NodeOptions.h>
#include <node_api.h>
#ifdef __GLIBC__
#include <malloc.h>
#endif

using namespace audioapi;

namespace {

constexpr float kSampleRate = 44100;

struct NoEvents : IAudioEventHandlerRegistry {
  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override { return 0; }
  void unregisterHandler(AudioEvent, uint64_t) override {}
  bool dispatchEvent(AudioEvent, uint64_t, AudioEventPayload &&) noexcept override { return true; }
  bool dispatchEventFromAudioThread(AudioEvent, uint64_t, AudioEventPayload &&) noexcept override { return true; }
};

// Held for as long as JavaScript holds it, as a host object is.
struct Handle {
  std::shared_ptr<OfflineAudioContext> context;
  std::shared_ptr<AudioNode> node;
  std::shared_ptr<AudioParam> param;
  size_t enqueued = 0;
};

struct Call {
  napi_env env;
  napi_value args[8];

  double number(int index) const {
    double value = 0;
    napi_get_value_double(env, args[index], &value);
    return value;
  }
  Handle &handle(int index) const {
    void *data = nullptr;
    napi_get_value_external(env, args[index], &data);
    return *static_cast<Handle *>(data);
  }
  template <typename Node>
  std::shared_ptr<Node> node() const { return std::static_pointer_cast<Node>(handle(1).node); }
  std::vector<std::span<float>> channels(int index) const {
    uint32_t count = 0;
    napi_get_array_length(env, args[index], &count);
    std::vector<std::span<float>> spans;
    for (uint32_t channel = 0; channel < count; channel++) {
      napi_value array;
      size_t length;
      void *data;
      napi_get_element(env, args[index], channel, &array);
      napi_get_typedarray_info(env, array, nullptr, &length, &data, nullptr, nullptr);
      spans.emplace_back(static_cast<float *>(data), length);
    }
    return spans;
  }
  napi_value give(Handle handle) const {
    napi_value value;
    auto release = [](napi_env, void *data, void *) { delete static_cast<Handle *>(data); };
    napi_create_external(env, new Handle(std::move(handle)), release, nullptr, &value);
    return value;
  }
  napi_value give(double number) const {
    napi_value value;
    napi_create_double(env, number, &value);
    return value;
  }
};

void applyChannels(AudioNodeOptions &options, const Call &call) {
  options.channelCount = static_cast<int>(call.number(2));
  options.channelCountMode = call.number(3) != 0 ? ChannelCountMode::EXPLICIT : ChannelCountMode::MAX;
}

void enqueue(const Call &call) {
  auto queue = call.node<AudioBufferQueueSourceNode>();
  auto channels = call.channels(2);
  auto count = static_cast<int>(channels.size());
  auto buffer = std::make_shared<AudioBuffer>(channels[0].size(), count, kSampleRate);
  for (int index = 0; index < count; index++) std::ranges::copy(channels[index], buffer->getChannel(index)->span().begin());
  std::shared_ptr<AudioBuffer> tail;
  if (call.handle(1).enqueued == 0) {
    auto scratchFrames = static_cast<size_t>(WsolaTimeStretcher::MAX_PLAYBACK_RATE * RENDER_QUANTUM_SIZE);
    queue->initStretch(count, kSampleRate, std::make_shared<DSPAudioBuffer>(scratchFrames, count, kSampleRate));
    auto tailMs = WsolaTimeStretcher::INPUT_LATENCY_MS + WsolaTimeStretcher::OUTPUT_LATENCY_MS;
    tail = std::make_shared<AudioBuffer>(static_cast<size_t>(tailMs / 1000 * kSampleRate), count, kSampleRate);
    tail->zero();
    queue->setChannelCount(count);
  }
  queue->enqueueBuffer(buffer, call.handle(1).enqueued++, tail);
}

void render(const Call &call) {
  auto channels = call.channels(2);
  auto block = std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, static_cast<int>(channels.size()), kSampleRate);
  for (size_t at = 0; at < channels[0].size(); at += RENDER_QUANTUM_SIZE) {
    auto frames = std::min<size_t>(RENDER_QUANTUM_SIZE, channels[0].size() - at);
    call.handle(1).context->getDestination()->renderAudio(block, static_cast<int>(frames));
    for (size_t index = 0; index < channels.size(); index++) {
      std::copy_n(block->getChannel(index)->span().begin(), frames, channels[index].begin() + at);
    }
  }
}

napi_value dispatch(const std::string &name, const Call &call) {
  if (name == "heapBytes") {
#ifdef __GLIBC__
    return call.give(static_cast<double>(mallinfo2().uordblks + mallinfo2().hblkhd));
#else
    return call.give(0.0);
#endif
  }
  if (name == "context") {
    auto context = std::make_shared<OfflineAudioContext>(2, 128, kSampleRate, std::make_shared<NoEvents>(), RuntimeRegistry{});
    context->initialize();
    return call.give({.context = context, .node = context->getDestination()});
  }
  auto &self = call.handle(1);
  if (name == "currentTime") return call.give(self.context->getCurrentTime());
  if (name == "gain") {
    GainOptions options;
    applyChannels(options, call);
    options.gain = static_cast<float>(call.number(4));
    auto node = self.context->createGain(options);
    return call.give({.node = node, .param = node->getGainParam()});
  }
  if (name == "delay") {
    DelayOptions options;
    applyChannels(options, call);
    options.delayTime = static_cast<float>(call.number(4));
    options.maxDelayTime = static_cast<float>(call.number(5));
    return call.give({.node = self.context->createDelay(options)});
  }
  if (name == "oscillator") {
    auto node = self.context->createOscillator(OscillatorOptions{});
    return call.give({.node = node, .param = node->getFrequencyParam()});
  }
  if (name == "queue") {
    BaseAudioBufferSourceOptions options;
    options.pitchCorrection = true;
    auto node = self.context->createBufferQueueSource(options);
    return call.give({.node = node, .param = node->getPlaybackRateParam()});
  }
  if (name == "detune") return call.give({.param = call.node<AudioBufferQueueSourceNode>()->getDetuneParam()});
  if (name == "connect") self.node->connect(call.handle(2).node);
  else if (name == "connectParam") self.node->connect(call.handle(2).param);
  else if (name == "disconnect") self.node->disconnect();
  else if (name == "setValue") self.param->setValue(static_cast<float>(call.number(2)));
  else if (name == "setTarget") self.param->setTargetAtTime(static_cast<float>(call.number(2)), call.number(3), call.number(4));
  else if (name == "start") call.node<AudioScheduledSourceNode>()->start(call.number(2));
  else if (name == "stop") call.node<AudioScheduledSourceNode>()->stop(call.number(2));
  else if (name == "clearBuffers") call.node<AudioBufferQueueSourceNode>()->clearBuffers();
  else if (name == "enqueue") enqueue(call);
  else if (name == "render") render(call);
  else napi_throw_error(call.env, nullptr, "No such call");
  return nullptr;
}

napi_value receive(napi_env env, napi_callback_info info) {
  Call call{.env = env};
  size_t count = std::size(call.args);
  char name[32];
  napi_get_cb_info(env, info, &count, call.args, nullptr, nullptr);
  napi_get_value_string_utf8(env, call.args[0], name, sizeof name, nullptr);
  return dispatch(name, call);
}

} // namespace

// Never run: the engine names these only for file playback and for a real loudspeaker.
namespace audioapi {
AudioContext::~AudioContext() = default;
bool AudioContext::start() { return false; }
bool AudioContext::isDriverRunning() const { return false; }
void AudioContext::initialize() {}
} // namespace audioapi

NAPI_MODULE_INIT() {
  napi_value function;
  napi_create_function(env, "call", NAPI_AUTO_LENGTH, receive, nullptr, &function);
  return function;
}
