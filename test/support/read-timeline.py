"""Prints, as JSON, the video track of a timeline as OpenTimelineIO's own readers see it."""

import json
import sys

import opentimelineio as otio

timeline = otio.adapters.read_from_file(sys.argv[1])
if not isinstance(timeline, otio.schema.Timeline):
    timeline = timeline.find_children(descended_from_type=otio.schema.Timeline)[0]
clips = [
    {
        "url": clip.media_reference.target_url,
        "rate": clip.source_range.start_time.rate,
        "start": clip.source_range.start_time.value,
        "duration": clip.source_range.duration.value,
    }
    for clip in timeline.video_tracks()[0].find_clips()
]
json.dump({"name": timeline.name, "clips": clips}, sys.stdout)
