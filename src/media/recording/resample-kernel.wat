;; The inner loops of `resample.ts`, in WebAssembly for the sake of its vector instructions.
;; After a change, run `npm run build:kernel`.
(module
  (memory (export "memory") 1)

  ;; Writes `count` floats at `out`. Each is the input from its own moment on, weighted by the one of
  ;; the bank's `phases` filters that suits the moment. A filter is `filterBytes` long, a multiple of 16.
  ;; The first moment lies `rest` parts in `toRate` of a sample after `input`.
  (func (export "filter")
    (param $out i32) (param $count i32) (param $input i32) (param $bank i32) (param $phases i32)
    (param $filterBytes i32) (param $fromRate i32) (param $toRate i32) (param $rest i32)
    (local $filter i32) (local $at i32) (local $sum v128)
    (loop $sample
      (local.set $filter (i32.add (local.get $bank) (i32.mul (local.get $filterBytes)
        (i32.div_u (i32.mul (local.get $rest) (local.get $phases)) (local.get $toRate)))))
      (local.set $sum (v128.const i64x2 0 0))
      (local.set $at (i32.const 0))
      (loop $fourTaps
        (local.set $sum (f32x4.add (local.get $sum) (f32x4.mul
          (v128.load (i32.add (local.get $input) (local.get $at)))
          (v128.load (i32.add (local.get $filter) (local.get $at))))))
        (local.set $at (i32.add (local.get $at) (i32.const 16)))
        (br_if $fourTaps (i32.lt_u (local.get $at) (local.get $filterBytes))))
      (f32.store (local.get $out) (f32.add
        (f32.add (f32x4.extract_lane 0 (local.get $sum)) (f32x4.extract_lane 1 (local.get $sum)))
        (f32.add (f32x4.extract_lane 2 (local.get $sum)) (f32x4.extract_lane 3 (local.get $sum)))))
      (local.set $out (i32.add (local.get $out) (i32.const 4)))
      (local.set $rest (i32.add (local.get $rest) (local.get $fromRate)))
      (local.set $input (i32.add (local.get $input)
        (i32.shl (i32.div_u (local.get $rest) (local.get $toRate)) (i32.const 2))))
      (local.set $rest (i32.rem_u (local.get $rest) (local.get $toRate)))
      (br_if $sample (local.tee $count (i32.sub (local.get $count) (i32.const 1)))))))
